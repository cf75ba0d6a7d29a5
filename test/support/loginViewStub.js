import { createFakeServices } from "@test/fakes/createFakeServices";
import { NOW } from "./builders";

/** Returns fake services whose LoginView draws nothing, so that the test sends its events. */
export const createLoginStubServices = () => ({
  ...createFakeServices({ now: NOW }),
  LoginView: jest.fn(() => null),
});

export const getLoginViewProps = ({ LoginView }) => LoginView.mock.lastCall[0];
