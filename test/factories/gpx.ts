export function createGpx(content) {
  return `<?xml version="1.0"?>\n<gpx version="1.1">\n${content}\n</gpx>\n`;
}

export function createWaypointXml(name, content = '', lat = 41.5) {
  return `<wpt lat="${lat}" lon="-71.3"><name>${name}</name>${content}</wpt>`;
}

export function createTrackXml(...segments) {
  const segmentXml = segments.map((fixes) =>
    fixes
      .map(
        ({ lat, lon, timestampMs }) =>
          `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(timestampMs).toISOString()}</time></trkpt>`,
      )
      .join('\n'),
  );
  return `<trk><name>Track</name><trkseg>${segmentXml.join('</trkseg><trkseg>')}</trkseg></trk>`;
}
