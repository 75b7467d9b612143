import { useMemo, useRef, useState } from 'react';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';
import { parseLogTable, readLogFile } from '../services/logImport/logTable';
import { inferImportOptions, matchRows, suggestListId } from '../services/logImport/matchRows';

export const IMPORT_STEPS = ['source', 'columns', 'list', 'review'];

/** The state of the log import wizard. Nothing is stored until the review is confirmed. */
export default function useLogImport() {
  const { documents } = useRuntime().drivers;
  const [step, setStep] = useState('source');
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState(null);
  const [options, setOptions] = useState(null);
  const [rows, setRows] = useState([]);
  const [matchedFraction, setMatchedFraction] = useState(0);
  const abortControllerRef = useRef(null);

  function openTable(name, table) {
    const guessedOptions = inferImportOptions(table);
    setSource({ name, table });
    setOptions({ ...guessedOptions, listId: suggestListId(table, guessedOptions.roles) });
    setStep('columns');
  }

  const openFile = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const [file] = await documents.pickFiles();
      if (file) {
        openTable(file.name, await readLogFile(file));
      }
    },
  });

  const openPastedText = useAsyncAction({
    showsErrorInline: true,
    action: () => openTable('Pasted list', parseLogTable(pastedText)),
  });

  const matching = useAsyncAction({
    async action() {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setMatchedFraction(0);
      setRows(await matchRows(source.table, options, { signal, onProgress: setMatchedFraction }));
      setStep('review');
    },
  });

  return {
    step,
    setStep,
    pastedText,
    setPastedText,
    source,
    options,
    openFile,
    openPastedText,
    matching,
    matchedFraction,
    rows,
    matchedRows: useMemo(() => rows.filter((row) => row.hillId), [rows]),
    updateOptions: (changes) => setOptions({ ...options, ...changes }),
    cancelMatching: () => abortControllerRef.current.abort(),
    chooseHill: (rowIndex, hillId) =>
      setRows((current) =>
        current.map((row) => (row.index === rowIndex ? { ...row, hillId } : row)),
      ),
  };
}
