import { parseEmbeddedUsage } from "./geminiPage";

const USAGE_EVENT = {
  id: "usage",
  chunk: JSON.stringify({ poolType: "GXU_WEEKLY", percentageUsed: 0.25 }),
};

const buildScript = (events) =>
  `<script data-bg3-relay-preload>${JSON.stringify({ events })}</script>`;

test("reads usage from the 100th preload script", () => {
  const html = buildScript([]).repeat(99) + buildScript([USAGE_EVENT]);

  expect(parseEmbeddedUsage(html).week.left).toBe(75);
});

test("ignores preload scripts after the 100th", () => {
  const html = buildScript([]).repeat(100) + buildScript([USAGE_EVENT]);

  expect(parseEmbeddedUsage(html)).toBeNull();
});

test("ignores preloaded responses after the 100th", () => {
  const otherEvents = Array.from({ length: 100 }, (_, index) => ({
    id: `other:${index}`,
    chunk: "{}",
  }));
  const html = buildScript(otherEvents) + buildScript([USAGE_EVENT]);

  expect(parseEmbeddedUsage(html)).toBeNull();
});
