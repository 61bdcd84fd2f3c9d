/** A PKCE pair (RFC 7636). `challenge` is the unpadded base64url SHA-256 of `verifier`. */
export interface PkcePair {
  verifier: string;
  challenge: string;
}

export interface AuthBrowser {
  /** The address to which the server redirects at the end of the flow. */
  redirectUrl: string;
  createPkcePair(): Promise<PkcePair>;
  /** Opens `url`. Resolves to the query parameters of the redirect, or null on cancellation. */
  openAuthSession(url: string): Promise<Record<string, string> | null>;
}
