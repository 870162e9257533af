/** The request got no answer from the server. It may or may not have taken effect. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
