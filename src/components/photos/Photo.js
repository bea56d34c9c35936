import { Image } from 'expo-image';

import { useServices } from '../../hooks/useAppStore';

export default function Photo({ fileName, ...props }) {
  const { photos } = useServices();
  // A disk cache would keep a copy of a photo after its deletion.
  return (
    <Image
      source={{ uri: photos.getUri(fileName) }}
      recyclingKey={fileName}
      cachePolicy="memory"
      testID="photo"
      {...props}
    />
  );
}
