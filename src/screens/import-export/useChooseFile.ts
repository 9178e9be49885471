import { useServices } from '../../contexts/ServicesContext';
import { useImportSession } from './useImportSession';

export function useChooseFile(): () => void {
  const session = useImportSession();
  const { files } = useServices();

  return () => void session.chooseFile(files);
}
