/** Amazon no longer accepts the link's tokens. The link needs a new authorization. */
export class LinkExpiredError extends Error {
  override readonly name = 'LinkExpiredError';
}

/** Alexa refused the access token, and did not process the event. */
export class TokenRejectedError extends Error {
  override readonly name = 'TokenRejectedError';
}

/** The stream crossed a GOAWAY frame, so it was not processed (RFC 9113, section 8.7). */
export class StreamRefusedError extends Error {
  override readonly name = 'StreamRefusedError';
}
