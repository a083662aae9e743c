import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import type { Point, PointSource } from '../../../domain/model/point';
import { formatClockTime } from '../../../domain/text/format';

const SOURCE_LABELS: Readonly<Record<PointSource, string>> = {
  rupi: 'RUPI file',
  gpx: 'GPX file',
  ov2: 'OV2 file',
  kml: 'KML file',
  txt: 'Text or CSV file',
  manual: 'Added by you',
};

/** What the point carries and the user cannot edit. */
export function OriginSection({ point }: { readonly point: Point }): ReactElement {
  const { source, createdAt, updatedAt, extra } = point;
  return (
    <Section label="About">
      <Row title="Source" value={SOURCE_LABELS[source]} />
      <Row title="Added" value={formatDateTime(createdAt)} />
      {updatedAt !== createdAt && <Row title="Changed" value={formatDateTime(updatedAt)} />}
      {extra ? <Row title="More from the file" subtitle={extra} /> : null}
    </Section>
  );
}

/** "11 Jan 2027, 08:12". */
function formatDateTime(epochMs: number): string {
  const date = new Date(epochMs).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return `${date}, ${formatClockTime(epochMs)}`;
}
