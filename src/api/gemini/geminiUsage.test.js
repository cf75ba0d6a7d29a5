import {
  buildClientResponse,
  buildGeminiRpcResponse,
} from "@test/providers/responses";
import { parseGeminiUsage } from "./geminiUsage";

const WEEKLY_BUCKET = [100, 0.5, 2];

const parseRow = (payload, error) =>
  parseGeminiUsage(
    buildClientResponse(buildGeminiRpcResponse(payload, error).body),
  );

test.each([
  [1, "Free"],
  [2, "Pro"],
  [4, "Plus"],
  [6, "Ultra"],
  [9, undefined],
])("names plan %i %s", (plan, planName) => {
  expect(parseRow([plan, [WEEKLY_BUCKET]]).planName).toBe(planName);
});

test.each([
  [1.5, 0],
  [1.51, null],
  [-0.01, null],
  ["0.4", null],
])("reads the fraction %p as %p left", (fraction, left) => {
  const result = parseRow([2, [[0, fraction, 1], WEEKLY_BUCKET]]);

  expect(result.five).toEqual({ left, resetsAt: null });
});

test("reads RPC code 16 as an expired login", () => {
  expect(() => parseRow(null, [16])).toThrow("signed_out");
});

test.each([[{ type: 1, used: 0.4 }], [[1, 1440, 0.4]]])(
  "does not read the changed bucket %j as a plan without limits",
  (bucket) => {
    expect(() => parseRow([2, [bucket]])).toThrow("unexpected_response");
  },
);
