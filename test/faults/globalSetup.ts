export { buildProductionServer as setup } from '#test/support/serverProcess.ts';
