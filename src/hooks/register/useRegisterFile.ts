import { type FileFault, findSizeFault } from '@arzi/core/register/faults';
import { readTable, type RegisterTable } from '@arzi/core/register/readTable';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useStores';
import { describeFileFault } from '@/i18n/describeRegisterFault';
import type { PickedFile } from '@/services/platform/fileExchange';

/** File managers and messaging apps give CSV files many different types, so none is filtered out. */
const PICKABLE_MIME_TYPES = ['*/*'];

export interface RegisterFile {
  name: string;
  table: RegisterTable;
}

interface PickState {
  isReading?: boolean;
  file?: RegisterFile;
  /** Why the chosen file was refused. */
  errorMessage?: string;
}

async function readPickedFile(file: PickedFile): Promise<RegisterTable | FileFault> {
  try {
    return findSizeFault(file.byteCount) ?? readTable(await file.read(0, file.byteCount));
  } finally {
    file.discard();
  }
}

export function useRegisterFile(): PickState & { pickFile: () => void } {
  const { t } = useTranslation('register');
  const { fileExchange } = useServices();
  const [state, setState] = useState<PickState>({});

  async function pickAndRead(): Promise<PickState> {
    const file = await fileExchange.pickFile(PICKABLE_MIME_TYPES);
    if (!file) return {};
    const table = await readPickedFile(file);
    return 'code' in table
      ? { errorMessage: describeFileFault(t, table) }
      : { file: { name: file.name, table } };
  }

  return {
    ...state,
    pickFile: () => {
      setState({ isReading: true });
      pickAndRead().then(setState, () => setState({ errorMessage: t('import.unreadable') }));
    },
  };
}
