/** The id of the record of a kind that has only one. */
export const ONLY_ID = 'default';

export const itemId = (collectionId: string, scoreId: string) => `${collectionId}.${scoreId}`;
export const collectionIdOf = (item: string) => item.slice(0, item.indexOf('.'));

/** A preview has records of its own, as its measures and steps are not those of the whole piece. */
export const pieceId = ({ id, isPreview }: { id: string; isPreview?: boolean }) => (isPreview ? `${id}.preview` : id);
