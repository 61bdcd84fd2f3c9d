import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { ProtectedImageProps } from '../protectedMedia';
import { createBearerHeaders } from './bearerHeaders';

const FADE_DURATION_MS = 150;

export function ProtectedImage({ uri, token, ...imageProps }: ProtectedImageProps): ReactElement {
  return (
    <Image
      {...imageProps}
      accessible
      source={{ uri, headers: createBearerHeaders(token) }}
      // A disk cache would keep one account's photos on the phone after it signs out.
      cachePolicy="memory"
      recyclingKey={uri}
      transition={FADE_DURATION_MS}
    />
  );
}
