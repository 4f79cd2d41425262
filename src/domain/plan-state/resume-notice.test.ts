import { getResumeNotice } from './resume-notice';
import { createPlanWorkout, createSegment } from './test-support';

const plan = { resumeDate: '2027-01-20' };

function createLongSession(date, durationMin, status) {
    const segments = [{ ...createSegment('easy'), durationSec: durationMin * 60 }];
    return createPlanWorkout({ id: date, kind: 'long', date, segments, status });
}

const doneSession = createLongSession('2027-01-10', 60, 'done');
const skippedSession = createLongSession('2027-01-17', 66, 'skipped');
const lightSession = createLongSession('2027-01-24', 50, 'scheduled');
const longerSession = createLongSession('2027-01-31', 70, 'scheduled');
const days = [doneSession, skippedSession, lightSession, longerSession];

test('is null for a plan without resumeDate', () => {
    expect(getResumeNotice({}, days, '2027-01-20')).toBeNull();
});

test('names the first long session that exceeds the longest done session by over 15%', () => {
    expect(getResumeNotice(plan, days, '2027-01-20')).toEqual({ loadJumpSession: longerSession });
});

test('names no session that is within 15% of the longest done session', () => {
    const gradualDays = days.with(3, createLongSession('2027-01-31', 68, 'scheduled'));

    expect(getResumeNotice(plan, gradualDays, '2027-01-20')).toEqual({ loadJumpSession: null });
});

test('names no session if the last long session before resumeDate is done', () => {
    const trainedDays = [doneSession, longerSession];

    expect(getResumeNotice(plan, trainedDays, '2027-01-20')).toEqual({ loadJumpSession: null });
});

test('names the next long session if no session is done', () => {
    expect(getResumeNotice(plan, days.slice(1), '2027-01-20')).toEqual({
        loadJumpSession: lightSession,
    });
});

test('is null after the last session of the two weeks from resumeDate', () => {
    const laterDays = [...days, createLongSession('2027-02-03', 80, 'scheduled')];

    expect(getResumeNotice(plan, laterDays, '2027-02-01')).toBeNull();
});
