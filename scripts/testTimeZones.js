// Runs the *.timeZone.test files once in each zone. Jest cannot change the zone
// of a running test, so each zone needs its own process.
const { execFileSync } = require('node:child_process');

const TIME_ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'];

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  execFileSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), 'timeZone.test'],
    { env: { ...process.env, TZ: timeZone }, stdio: 'inherit' },
  );
}
