import * as v from "valibot";
import { createBoundedArraySchema } from "./schemas";

test("accepts an array of 100 items", () => {
  const schema = createBoundedArraySchema(v.number());

  expect(v.is(schema, Array(100).fill(0))).toBe(true);
});

test("refuses an array of 101 items without validating any", () => {
  const validateItem = jest.fn(() => true);
  const schema = createBoundedArraySchema(v.custom(validateItem));

  const { success } = v.safeParse(schema, Array(101).fill(0));

  expect(success).toBe(false);
  expect(validateItem).not.toHaveBeenCalled();
});
