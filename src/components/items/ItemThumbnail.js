import IconTile from '../IconTile';
import Photo from '../photos/Photo';

/** The item's photo, or else the `icon` of its category. */
export default function ItemThumbnail({ item, icon, tone, size = 44 }) {
  if (!item.photoFileName) return <IconTile icon={icon} tone={tone} size={size} />;
  return (
    <Photo
      fileName={item.photoFileName}
      style={{ width: size, height: size, borderRadius: Math.min(24, size * 0.28) }}
    />
  );
}
