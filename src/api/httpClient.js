import axios from "axios";
import { SECOND_MS } from "@domain/time";
import { ProviderError } from "./failures";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_RESPONSE_SIZE = 5 * 1024 * 1024;

/** Without adapter, axios uses React Native's XMLHttpRequest. */
export const createHttpClient = ({ adapter } = {}) => {
  const axiosInstance = axios.create({
    adapter,
    // React Native's default adds the shared cookie jar, which mixes accounts.
    withCredentials: false,
    responseType: "text",
    validateStatus: null,
  });

  /** Resolves at any HTTP status. Rejects only with a ProviderError. */
  const sendRequest = async ({ method, url, headers, body, signal }) => {
    if (signal?.aborted) {
      throw new ProviderError("timeout");
    }

    // axios's timeout is an idle timeout on iOS, its XHR adapter ignores
    // maxContentLength, and React Native's AbortSignal has no reason, any()
    // or timeout().
    const controller = new AbortController();
    let errorCode = "unreachable";
    const abortOnTimeout = () => {
      errorCode = "timeout";
      controller.abort();
    };
    const abortIfOversized = ({ loaded }) => {
      if (loaded > MAX_RESPONSE_SIZE) {
        errorCode = "unexpected_response";
        controller.abort();
      }
    };
    const timeoutId = setTimeout(abortOnTimeout, REQUEST_TIMEOUT_MS);
    signal?.addEventListener("abort", abortOnTimeout);

    let response;
    try {
      response = await axiosInstance.request({
        method,
        url,
        headers,
        data: body,
        signal: controller.signal,
        onDownloadProgress: abortIfOversized,
      });
    } catch {
      // An AxiosError holds the request headers, including the cookies.
      throw new ProviderError(errorCode);
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener("abort", abortOnTimeout);
    }

    // Progress events are throttled, and Android's do not count a text body.
    if (response.data.length > MAX_RESPONSE_SIZE) {
      throw new ProviderError("unexpected_response");
    }
    return {
      status: response.status,
      headers: response.headers.toJSON(),
      body: response.data,
      finalUrl: response.request.responseURL || url,
    };
  };

  return { sendRequest };
};
