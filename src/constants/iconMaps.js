import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faVideo } from '@fortawesome/free-solid-svg-icons/faVideo';

export const ICON_BY_LINK_KIND = { video: faVideo, location: faLocationDot, web: faLink };

export const ICON_BY_SOURCE = {
  manual: faPen,
  calendar: faCalendar,
  calendarSync: faArrowsRotate,
  reminder: faListCheck,
};
