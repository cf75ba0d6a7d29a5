// A client of Metro's update socket that reloads the page when a bundled module changes.
const socket = new WebSocket(`ws://${window.location.host}/hot`);

socket.addEventListener("open", () => {
  const entryPoints = [document.getElementById("bundle").src];
  socket.send(JSON.stringify({ type: "register-entrypoints", entryPoints }));
});

socket.addEventListener("message", ({ data }) => {
  const { type, body } = JSON.parse(data);
  // Metro also sends an empty update when a file outside the bundle changes.
  if (type === "update" && body.modified.length > 0) {
    window.location.reload();
  }
});
