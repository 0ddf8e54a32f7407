export const RUN_TYPESCRIPT = ['-r', '@swc-node/register'];

/** Any free port, and room for many sign-ins from one address. */
export const TEST_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  CODES_PER_ADDRESS_HOUR: '1000000',
  CODES_PER_DAY: '1000000',
};
