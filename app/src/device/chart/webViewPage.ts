// The script of the phone's chart page. app/scripts/chartScript.js bundles it into a string.
import type {BarPicture} from './barPicture';
import {drawBars} from './drawBars';

declare const picture: BarPicture;

drawBars(document.body, picture);
