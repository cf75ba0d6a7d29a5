/** Converts the value of a Cookie request header to [{ name, value }]. */
export const parseCookieHeader = (header) =>
  header
    .split(";")
    .filter((pair) => pair.includes("="))
    .map((pair) => {
      const [name, ...valueParts] = pair.trim().split("=");
      return { name, value: valueParts.join("=") };
    });
