export {
  useDocument,
  useDocumentMap,
  useDocuments,
  useHasMember,
  useIsPending,
  useMember,
  usePendingEditCount,
  useSyncStatus,
} from './react/stateHooks';
export { SyncProvider } from './react/SyncProvider';
export { useCall } from './react/useCall';
export { useEdits } from './react/useEdits';
export { useOlderCalls } from './react/useOlderCalls';
export { useSyncControls } from './react/useSyncControls';
export { useTranscript } from './react/useTranscript';
