import common from './en/common.json';
import list from './en/list.json';
import detail from './en/detail.json';
import categories from './en/categories.json';
import shell from './en/shell.json';
import editor from './en/editor.json';
import files from './en/files.json';
import transfer from './en/transfer.json';
import reminders from './en/reminders.json';
import dashboard from './en/dashboard.json';
import settings from './en/settings.json';
import lock from './en/lock.json';
import sync from './en/sync.json';
import history from './en/history.json';
import fields from './en/fields.json';

export const english = {
  common,
  list,
  detail,
  categories,
  shell,
  editor,
  files,
  transfer,
  reminders,
  dashboard,
  settings,
  lock,
  sync,
  history,
  fields,
};
