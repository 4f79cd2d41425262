import { replayTrackVector } from './replay';
import { vectors } from './tracks.json';

// After an intended change of the filter, run scripts/generate-track-vectors.ts and update the port.
test.each(vectors)('reproduces the checkpoints of $name', (vector) => {
    expect(replayTrackVector(vector)).toEqual(vector.expectedCheckpoints);
});
