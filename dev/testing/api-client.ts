import axios, { type AxiosInstance, type AxiosResponse } from "axios";

/** Resolves for every status code, so that tests can assert on error responses. */
export function createApiClient(
  baseURL: string,
  credentials: { accessToken?: string; propertyId?: string } = {},
): AxiosInstance {
  const { accessToken, propertyId } = credentials;
  return axios.create({
    baseURL,
    proxy: false,
    validateStatus: null,
    headers: { Authorization: accessToken && `Bearer ${accessToken}`, "X-Property-Id": propertyId },
  });
}

/** The body of a request that must succeed. */
export async function getResponseData<Data>(request: Promise<AxiosResponse<Data>>): Promise<Data> {
  const { status, data, config } = await request;
  if (status >= 300) {
    throw new Error(`${config.method ?? ""} ${config.url ?? ""} returned ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}
