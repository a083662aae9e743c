/** `expired`: the session token. `refused`: the key. `throttled`: a quota or a rate limit. */
export type ApiErrorKind = 'expired' | 'refused' | 'throttled' | 'failed';

/** The message holds neither the URL nor the body, because both can contain the key. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    detail: string,
  ) {
    super(`Map Tiles API request failed: kind=${kind}, ${detail}`);
  }
}

interface ErrorBody {
  readonly error?: {
    readonly errors?: readonly { readonly reason?: string }[];
    readonly details?: readonly { readonly reason?: string }[];
  };
}

const KIND_BY_REASON = new Map<string | undefined, ApiErrorKind>([
  ['expired', 'expired'],
  ['forbidden', 'refused'],
  ['API_KEY_INVALID', 'refused'],
  ['quotaExceeded', 'throttled'],
  ['rateLimitExceeded', 'throttled'],
]);
const KIND_BY_STATUS = new Map<number, ApiErrorKind>([
  [401, 'refused'],
  [403, 'refused'],
  [429, 'throttled'],
]);

/** Google documents the reasons and not their statuses, so a reason takes precedence. */
export async function readApiError(response: Response): Promise<ApiError> {
  const reasons = await readReasons(response);
  const reasonKind = reasons.map((reason) => KIND_BY_REASON.get(reason)).find(Boolean);
  const kind = reasonKind ?? KIND_BY_STATUS.get(response.status) ?? 'failed';
  return new ApiError(kind, `status=${response.status}`);
}

async function readReasons(response: Response): Promise<(string | undefined)[]> {
  try {
    const { error } = (await response.json()) as ErrorBody;
    return [...(error?.errors ?? []), ...(error?.details ?? [])].map(({ reason }) => reason);
  } catch {
    // A proxy or a captive portal answers in another format; the status then decides.
    return [];
  }
}
