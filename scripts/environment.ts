/** `process.env` with string values; the React Native typings declare them as `any`. */
export const environment = process.env as Readonly<Record<string, string | undefined>>;
