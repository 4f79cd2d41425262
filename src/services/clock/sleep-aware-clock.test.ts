import { SleepAwareClock } from './sleep-aware-clock';

function createClock({ isForeground }) {
    const time = { wallMs: 1_800_000_000_000, uptimeMs: 0 };
    const source = { getWallTimeMs: () => time.wallMs, getUptimeMs: () => time.uptimeMs };
    const advanceTime = ({ wallMs, uptimeMs }) => {
        time.wallMs += wallMs;
        time.uptimeMs += uptimeMs;
    };
    return { clock: new SleepAwareClock(source, isForeground), advanceTime };
}

test.each([
    ['counts sleep during which uptime stops', false, 600_000, 1_000, 600_000],
    ['counts sleep once if uptime continues', false, 600_000, 600_000, 600_000],
    ['ignores a forward clock change in the foreground', true, 121_000, 1_000, 1_000],
    ['ignores a backward clock change in the foreground', true, -119_000, 1_000, 1_000],
    ['ignores a backward clock change in the background', false, -119_000, 1_000, 1_000],
    ['ignores the rounding of the wall clock', false, 1_001, 1_000, 1_000],
])('%s', (_title, isForeground, wallMs, uptimeMs, expectedMs) => {
    const { clock, advanceTime } = createClock({ isForeground });

    advanceTime({ wallMs, uptimeMs });

    expect(clock.getTimeMs()).toBe(expectedMs);
});

test('counts sleep when the next reading is in the foreground', () => {
    const { clock, advanceTime } = createClock({ isForeground: true });

    clock.setForeground(false);
    advanceTime({ wallMs: 600_000, uptimeMs: 1_000 });
    clock.setForeground(true);

    expect(clock.getTimeMs()).toBe(600_000);
});

test('accumulates short periods of sleep between readings', () => {
    const { clock, advanceTime } = createClock({ isForeground: false });

    advanceTime({ wallMs: 1_000, uptimeMs: 940 });
    clock.getTimeMs();
    advanceTime({ wallMs: 1_000, uptimeMs: 940 });

    expect(clock.getTimeMs()).toBe(2_000);
});
