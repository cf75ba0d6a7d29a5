import { buildLimit } from "@dev/standIns/usageScripts";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { buildAccount, buildUsage } from "@test/native/android/snapshots";
import { drawWidget, listTexts } from "@test/native/android/widgetTrees";
import { NOW } from "@test/support/builders";

const drawRowText = async (accountOverrides, options) => {
  const { tree } = await drawWidget(
    "DetailsWidget",
    [buildAccount(accountOverrides)],
    options,
  );
  const [, row] = tree.children;
  return listTexts(row).join(" | ");
};

test("shows both limits with a reset clock time or weekday", async () => {
  const text = await drawRowText({ usage: buildUsage(28, 40) });

  expect(text).toBe("Work | 28% | 5-hour | 10:41 AM | 40% | Week | Tue");
});

test("shows a dash for a limit that the plan does not have", async () => {
  const text = await drawRowText({ usage: buildUsage(null, 90) });

  expect(text).toBe("Work | — | 5-hour | 90% | Week | Tue");
});

test("shows a limit as refilled when its reset has passed", async () => {
  const usage = { ...buildUsage(4, 40), five: buildLimit(4, NOW - MINUTE_MS) };

  const text = await drawRowText({ usage, syncAgeMs: HOUR_MS });

  expect(text).toContain("100% | 5-hour | Refilled");
});

test("labels ChatGPT's values as Codex", async () => {
  const text = await drawRowText({ provider: "chatgpt" });

  expect(text).toContain("Work | Codex");
});

test("shortens the window labels in a narrow widget", async () => {
  const text = await drawRowText({}, { size: { width: 250 } });

  expect(text).toBe("Work | 50% | 5h | 10:41 AM | 60% | Wk | Tue");
});
