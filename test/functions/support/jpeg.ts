/** A 16 x 16 px progressive grey gradient with restart markers and no metadata. */
export const JPEG = Buffer.from(
  [
    '/9j/2wBDABQODxIPDRQSEBIXFRQYHjIhHhwcHj0sLiQySUBMS0dARkVQWnNiUFVtVkVGZIhl',
    'bXd7gYKBTmCNl4x9lnN+gXz/wgALCAAQABABAREA/8QAFwAAAwEAAAAAAAAAAAAAAAAAAgME',
    'Bf/dAAQAAv/aAAgBAQAAAAGTV//QBv8A/8QAGhAAAgIDAAAAAAAAAAAAAAAAAQMAAgQREv/a',
    'AAgBAQABBQJQgPFP/9BQmSdL/8QAGBABAAMBAAAAAAAAAAAAAAAAAAECUVL/2gAIAQEABj8C',
    'TbH/0EV6f//EABsQAAIDAAMAAAAAAAAAAAAAAAABETFBIXHw/9oACAEBAAE/IaRD/E3En//Q',
    'pI/1z0vI/9oACAEBAAAAEH//0H//xAAcEAEAAgIDAQAAAAAAAAAAAAABABEhUUFhkYH/2gAI',
    'AQEAAT8Q1IYIj0cjgvtx9n//0NSPbBtwKaGvXxP/2Q==',
  ].join(''),
  'base64',
);

export function createSegment(marker, text) {
  const segment = Buffer.concat([
    Buffer.from([0xff, marker, 0, 0]),
    Buffer.from(text),
  ]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return segment;
}

/** Inserts `segment` at `offset`, by default right after the start marker. */
export function insertSegment(jpeg, segment, offset = 2) {
  return Buffer.concat([
    jpeg.subarray(0, offset),
    segment,
    jpeg.subarray(offset),
  ]);
}
