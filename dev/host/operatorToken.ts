/** Lets development tools and tests publish to a server of their own on loopback. */
export const DEV_OPERATOR_TOKEN = 'shunlu-dev-operator-token';
