import { escapeUTF8 } from 'entities/escape';

import type { Workout, WorkoutType } from '../schema';
import type { Track, TrackPoint } from '../track';

export type GpxMetadata = Pick<Workout, 'title' | 'notes' | 'type' | 'startedAt'>;

/** The names that Garmin Connect and Strava read. */
const GPX_TYPES: Record<WorkoutType, string> = {
    run: 'running',
    ride: 'cycling',
    hike: 'hiking',
    walk: 'walking',
};

/** XML 1.0 cannot represent these, even as character references. */
const INVALID_XML_CHARACTERS = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeText(text: string): string {
    return escapeUTF8(text.replace(INVALID_XML_CHARACTERS, ''));
}

function serializePoint({ t, lat, lng, altM, hr }: TrackPoint, startedAt: number): string {
    const elevation = altM === null ? '' : `<ele>${altM.toFixed(1)}</ele>`;
    const time = `<time>${new Date(startedAt + t * 1000).toISOString()}</time>`;
    const heartRate =
        hr === null
            ? ''
            : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${hr}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
    return `<trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${elevation}${time}${heartRate}</trkpt>\n`;
}

function splitAtPauses({ points, pauses }: Track): TrackPoint[][] {
    const parts: TrackPoint[][] = [[]];
    for (const point of points) {
        while (parts.length <= pauses.length && point.t > pauses[parts.length - 1].startSec) {
            parts.push([]);
        }
        parts[parts.length - 1].push(point);
    }
    return parts.filter((part) => part.length > 0);
}

/** The text of `createGpx` in fragments of at most one point, for a caller that works in steps. */
export function* generateGpxFragments(
    { title, notes, type, startedAt }: GpxMetadata,
    track: Track,
): Generator<string> {
    yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Unweary" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<metadata><time>${new Date(startedAt).toISOString()}</time></metadata>
<trk>
<name>${escapeText(title)}</name>
<desc>${escapeText(notes)}</desc>
<type>${GPX_TYPES[type]}</type>
`;
    for (const points of splitAtPauses(track)) {
        yield '<trkseg>\n';
        for (const point of points) yield serializePoint(point, startedAt);
        yield '</trkseg>\n';
    }
    yield '</trk>\n</gpx>\n';
}

/** GPX 1.1 with the unfiltered points. Each pause starts a new track segment. */
export function createGpx(metadata: GpxMetadata, track: Track): string {
    return [...generateGpxFragments(metadata, track)].join('');
}
