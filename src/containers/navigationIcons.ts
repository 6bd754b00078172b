import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faChartPie } from '@fortawesome/free-solid-svg-icons/faChartPie';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';

export const destinationIcons = {
  Dashboard: faChartPie,
  Categories: faTags,
  ImportExport: faRightLeft,
  RecentlyDeleted: faTrash,
  Settings: faGear,
};

export const statusScopeIcons = {
  expiring: faHourglassHalf,
  updatesEnding: faArrowsRotate,
  expired: faCircleXmark,
};
