import type { Report } from './content';
import type { Evidence, ReportIssue } from './issues';

/** JPEG data URIs by attachment id. */
export type ReportPhotos = ReadonlyMap<string, string>;

/** A photo as a JPEG data URI no longer than `edge` pixels a side; undefined where it cannot be read. */
export type PhotoLoader = (photo: Evidence, edge: number) => Promise<string | undefined>;

const MOST_PHOTOS = 120;
const AT_ONCE = 3;

function edgeFor(count: number): number {
  if (count <= 16) return 1200;
  // Just under half of a stored photo's 1,600, which lets JPEG be decoded at half size.
  return count <= 48 ? 780 : 560;
}

/** Every issue's first photo before any issue's second, so that none goes unillustrated for another's sake. */
export function photosByTurn({ sections }: Report): Evidence[] {
  return sections
    .flatMap((section) => ('issues' in section ? section.issues : []))
    .flatMap((issue) =>
      issue.evidence
        .filter((file) => file.kind === 'photo' && !file.isToFollow)
        .map((photo, turn) => ({ photo, turn })),
    )
    .sort((a, b) => a.turn - b.turn)
    .map(({ photo }) => photo);
}

/** As many of the report's photos as fit in `room` characters of base64: the more there are, the smaller. */
export async function fitPhotos(report: Report, room: number, load: PhotoLoader): Promise<ReportPhotos> {
  const wanted = photosByTurn(report).slice(0, MOST_PHOTOS);
  const edge = edgeFor(wanted.length);
  const fitted = new Map<string, string>();
  let left = room;
  for (let next = 0; next < wanted.length && left > 0; next += AT_ONCE) {
    const batch = wanted.slice(next, next + AT_ONCE);
    for (const { id, uri } of await Promise.all(
      batch.map(async (photo) => ({ id: photo.id, uri: await load(photo, edge) })),
    )) {
      left -= uri?.length ?? 0;
      if (uri && left >= 0) fitted.set(id, uri);
    }
  }
  return fitted;
}

export type IssueEvidence = { pictures: { caption: string; uri: string }[]; remarks: string[] };

/** The issue's pictures, and a word on each file that is not among them. `elsewhere` says where those are. */
export function evidenceOf(issue: ReportIssue, photos: ReportPhotos, elsewhere: string): IssueEvidence {
  const captionOf = ({ label, taken }: Evidence): string => (taken ? `${label} (${taken})` : label);
  const naming = (lead: string, files: Evidence[]): string =>
    files.length > 0 ? `${lead}: ${files.map(captionOf).join(', ')}.` : '';
  const unseen = issue.evidence.filter((file) => !photos.has(file.id));
  return {
    pictures: issue.evidence.flatMap((file) => {
      const uri = photos.get(file.id);
      return uri ? [{ caption: captionOf(file), uri }] : [];
    }),
    remarks: [
      naming(
        elsewhere,
        unseen.filter((file) => !file.isToFollow),
      ),
      naming(
        'To follow, by the link in the email',
        unseen.filter((file) => file.isToFollow),
      ),
      issue.omission,
    ].filter(Boolean),
  };
}
