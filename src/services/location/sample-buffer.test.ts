import { SampleBuffer } from './sample-buffer';

test('delivers earlier samples to the first listener as one batch', () => {
    const buffer = new SampleBuffer();
    const listener = jest.fn();
    buffer.addSamples([{ timestampMs: 1 }]);
    buffer.addSamples([{ timestampMs: 2 }]);

    buffer.watchSamples(listener);

    expect(listener.mock.calls).toEqual([[[{ timestampMs: 1 }, { timestampMs: 2 }]]]);
});

test('does not repeat delivered samples to a later listener', () => {
    const buffer = new SampleBuffer();
    const laterListener = jest.fn();
    buffer.addSamples([{ timestampMs: 1 }]);
    buffer.watchSamples(jest.fn());
    buffer.addSamples([{ timestampMs: 2 }]);

    buffer.watchSamples(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
});
