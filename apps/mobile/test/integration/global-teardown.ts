export default async function tearDownIntegrationTests(): Promise<void> {
  await globalThis.integrationApi?.stopApi();
}
