import type { ImageRequireSource } from 'react-native';
import bulb0 from '../../assets/map/bulb_0.png';
import bulb1 from '../../assets/map/bulb_1.png';
import bulb2 from '../../assets/map/bulb_2.png';
import bulb3 from '../../assets/map/bulb_3.png';
import bulb4 from '../../assets/map/bulb_4.png';
import bulbGold from '../../assets/map/bulb_gold.png';
import busyRoad from '../../assets/map/busy_road.png';
import flare0 from '../../assets/map/flare_0.png';
import flare1 from '../../assets/map/flare_1.png';
import flare2 from '../../assets/map/flare_2.png';
import flare3 from '../../assets/map/flare_3.png';
import flare4 from '../../assets/map/flare_4.png';
import heading from '../../assets/map/heading.png';
import stopNext from '../../assets/map/stop_next.png';
import stopNextPhoto from '../../assets/map/stop_next_photo.png';
import stopUpcoming from '../../assets/map/stop_upcoming.png';
import stopUpcomingPhoto from '../../assets/map/stop_upcoming_photo.png';
import stopVisited from '../../assets/map/stop_visited.png';
import stopVisitedPhoto from '../../assets/map/stop_visited_photo.png';
import trailPin from '../../assets/map/trail_pin.png';
import type { MapImageName } from './mapImageNames';

export const nativeMapImages: Record<MapImageName, ImageRequireSource> = {
  bulb_0: bulb0,
  bulb_1: bulb1,
  bulb_2: bulb2,
  bulb_3: bulb3,
  bulb_4: bulb4,
  bulb_gold: bulbGold,
  busy_road: busyRoad,
  flare_0: flare0,
  flare_1: flare1,
  flare_2: flare2,
  flare_3: flare3,
  flare_4: flare4,
  heading,
  stop_next: stopNext,
  stop_next_photo: stopNextPhoto,
  stop_upcoming: stopUpcoming,
  stop_upcoming_photo: stopUpcomingPhoto,
  stop_visited: stopVisited,
  stop_visited_photo: stopVisitedPhoto,
  trail_pin: trailPin,
};
