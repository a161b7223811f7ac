import { startTestServer } from '#test/support/testServer.ts';

const server = await startTestServer(JSON.parse(process.argv[2]));

process.on('message', async ({ callId, fakeName, methodName, parameters }) => {
  try {
    process.send({ callId, result: await server[fakeName][methodName](...parameters) });
  } catch (error) {
    process.send({ callId, errorMessage: String(error) });
  }
});
process.on('disconnect', async () => {
  await server.stop();
  process.exit();
});
process.send({ url: server.url });
