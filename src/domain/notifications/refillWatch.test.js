import { parseClockTime } from "@test/support/domainBuilders";
import { DEFAULT_SETTINGS } from "../settings";
import { updateRefillWatch } from "./refillWatch";

/** Times are clock times. Returns the next watch and the kinds that are due at fetchedAt. */
const applySnapshot = (
  previousWatch,
  { left, resetsAt, fetchedAt = "12:00" },
) => {
  const snapshot = {
    accountId: "a1",
    window: "five_hour",
    leftPercent: left,
    resetsAt: resetsAt && parseClockTime(resetsAt),
    fetchedAt: parseClockTime(fetchedAt),
  };
  const { watch, notifications } = updateRefillWatch(
    previousWatch,
    snapshot,
    DEFAULT_SETTINGS,
  );
  const dueKinds = notifications
    .filter(({ dueAt }) => dueAt <= snapshot.fetchedAt)
    .map(({ kind }) => kind);
  return { watch, dueKinds };
};

const createWatch = (snapshot) => applySnapshot(undefined, snapshot).watch;

describe("a snapshot at 12:00", () => {
  test.each([
    { left: 35, resetsAt: "15:00" },
    { left: 0, resetsAt: "15:00" },
    { left: 20, resetsAt: "12:01:01" },
    { left: 20, resetsAt: null },
  ])("with $left left and resetsAt $resetsAt arms the watch", (snapshot) => {
    expect(createWatch(snapshot).armed).toBe(true);
  });

  test.each([
    { left: 36, resetsAt: "15:00" },
    { left: 20, resetsAt: "12:01" },
    { left: 20, resetsAt: "11:00" },
    { left: null, resetsAt: null },
  ])(
    "with $left left and resetsAt $resetsAt does not arm the watch",
    (snapshot) => {
      expect(createWatch(snapshot).armed).toBe(false);
    },
  );
});

describe("a watch armed at 20 left with resetsAt 15:00", () => {
  const armedWatch = createWatch({
    left: 20,
    resetsAt: "15:00",
    fetchedAt: "11:00",
  });

  test.each([
    { left: 95, resetsAt: "15:00" },
    { left: 100, resetsAt: null },
    { left: 36, resetsAt: "15:01:01" },
    { left: 20, resetsAt: "12:00" },
  ])(
    "fires at 12:00 and disarms on $left left with resetsAt $resetsAt",
    (snapshot) => {
      expect(applySnapshot(armedWatch, snapshot)).toMatchObject({
        watch: { armed: false },
        dueKinds: ["refill"],
      });
    },
  );

  test.each([
    { left: 94, resetsAt: "15:00" },
    { left: 36, resetsAt: "15:01" },
    { left: 20, resetsAt: "14:59" },
    { left: 20, resetsAt: null },
  ])("keeps its resetsAt on $left left with resetsAt $resetsAt", (snapshot) => {
    expect(applySnapshot(armedWatch, snapshot)).toMatchObject({
      watch: { armed: true, resetsAt: parseClockTime("15:00") },
      dueKinds: [],
    });
  });

  test.each([
    { left: 35, resetsAt: "15:01:01" },
    { left: 20, resetsAt: "14:58:59" },
    { left: 60, resetsAt: "14:00" },
  ])("moves its resetsAt on $left left with resetsAt $resetsAt", (snapshot) => {
    expect(applySnapshot(armedWatch, snapshot)).toMatchObject({
      watch: { armed: true, resetsAt: parseClockTime(snapshot.resetsAt) },
      dueKinds: [],
    });
  });

  test.each([
    { left: 100, resetsAt: null },
    { left: 20, resetsAt: "15:00" },
    { left: 20, resetsAt: "15:01" },
  ])(
    "disarms at 15:00 without firing again on $left left with resetsAt $resetsAt",
    (snapshot) => {
      expect(
        applySnapshot(armedWatch, { ...snapshot, fetchedAt: "15:00" }),
      ).toMatchObject({ watch: { armed: false }, dueKinds: [] });
    },
  );

  test("arms for the next window with the snapshot that shows the refill", () => {
    const { watch } = applySnapshot(armedWatch, {
      left: 30,
      resetsAt: "20:00",
      fetchedAt: "17:00",
    });

    expect(watch).toMatchObject({
      armed: true,
      lowestLeft: 30,
      resetsAt: parseClockTime("20:00"),
    });
  });

  test("disarms without firing when the window disappears", () => {
    expect(
      applySnapshot(armedWatch, { left: null, resetsAt: null }),
    ).toMatchObject({ watch: { armed: false }, dueKinds: [] });
  });

  test.each([
    [12, 12],
    [30, 20],
  ])(
    "after a snapshot with %d left has lowestLeft %d",
    (left, expectedLowestLeft) => {
      const { watch } = applySnapshot(armedWatch, { left, resetsAt: "15:00" });

      expect(watch.lowestLeft).toBe(expectedLowestLeft);
    },
  );
});
