import { devClient } from '../support/AppDriver';

export async function advanceClock(minuteCount: number) {
  const { clockOffsetMs } = await devClient.getStatus({});
  await devClient.setClock({
    time: new Date(Date.now() + clockOffsetMs + minuteCount * 60_000).toISOString(),
  });
}
