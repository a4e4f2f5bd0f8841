import { addJellyfin } from './addJellyfin';
import { addPlex } from './addPlex';
import { common } from './common';
import { detail } from './detail';
import { dj } from './dj';
import { errors } from './errors';
import { home } from './home';
import { launch } from './launch';
import { library } from './library';
import { music } from './music';
import { musicLibrary } from './musicLibrary';
import { nowPlaying } from './nowPlaying';
import { onboarding } from './onboarding';
import { player } from './player';
import { privacy } from './privacy';
import { search } from './search';
import { servers } from './servers';
import { settings } from './settings';
import { tabs } from './tabs';

export const catalog = {
    addJellyfin,
    addPlex,
    common,
    detail,
    dj,
    errors,
    home,
    launch,
    library,
    music,
    musicLibrary,
    nowPlaying,
    onboarding,
    player,
    privacy,
    search,
    servers,
    settings,
    tabs,
};
