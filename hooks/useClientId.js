import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for the life of a form, so that a retry after a lost response creates no second entity. */
export default function useClientId() {
  return useState(randomUUID)[0];
}
