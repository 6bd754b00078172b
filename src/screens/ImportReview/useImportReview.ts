import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSource } from '../../import/importSource';
import { reviewImport } from '../../import/reviewImport';
import type { TableSettings } from '../../import/table/tableSettings';
import { useServices } from '../../services/ServicesContext';
import type { Task } from '../../services/task';
import { useAppSelector } from '../../store/hooks';
import { useTaskResult } from './useTaskResult';

/** Keeps the review of `source` in step with `settings`. */
export function useImportReview(source: ImportSource, settings: TableSettings) {
  const { t } = useTranslation();
  const services = useServices();
  const defaultCurrency = useAppSelector(
    state => state.settings.defaultCurrency,
  );
  const buildReview = useCallback(
    (task: Task) =>
      reviewImport(source, { settings, defaultCurrency, t }, services, task),
    [source, settings, defaultCurrency, t, services],
  );
  return useTaskResult('reviewImport', buildReview);
}
