import { useMutation } from '@tanstack/react-query';

import { t } from '../../i18n/translate';
import { useServices } from '../../services/services';
import { useSingleTap } from '../../ui/useSingleTap';
import { useStackNavigation } from '../routes';

/** Returns a function that opens the file picker and then previews the file on `screenName`. */
export function useChooseFile(screenName: 'ImportGpx' | 'Restore'): () => void {
  const navigation = useStackNavigation();
  const { sharing } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => sharing.pickFile(),
    meta: { failureTitle: t('transfer.pickFailed') },
    onSuccess(uri) {
      if (uri !== null) navigation.navigate(screenName, { uri });
    },
  });
  return useSingleTap(() => mutate());
}
