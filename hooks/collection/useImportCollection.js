import { MAX_IMPORT_BYTES } from '@tablemoot/schemas/collection';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { importCollection } from '../../services/api/collection';

/** `mutation.mutate({file, includeExpansions})` uploads a picked file. `uploadFraction` runs from 0 to 1. */
export default function useImportCollection() {
  const { haptics } = useDevice();
  const [uploadFraction, setUploadFraction] = useState(0);

  const mutation = useMutation({
    mutationFn({ file, includeExpansions }) {
      if (file.size > MAX_IMPORT_BYTES) {
        throw new Error(`That file is too large. The limit is ${MAX_IMPORT_BYTES / 2 ** 20} MB.`);
      }
      setUploadFraction(0);
      return importCollection({
        file: file.uploadPart,
        includeExpansions,
        onUploadProgress: ({ progress = 0 }) => setUploadFraction(progress),
      });
    },
    onSuccess: () => haptics.playCommit(),
    meta: { showsOwnError: true },
  });

  return { mutation, uploadFraction };
}
