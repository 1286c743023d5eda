import type { ImageRequireSource } from 'react-native';
import bulb0 from '../../assets/map/bulb_0.png';
import bulb1 from '../../assets/map/bulb_1.png';
import bulb2 from '../../assets/map/bulb_2.png';
import bulb3 from '../../assets/map/bulb_3.png';
import bulb4 from '../../assets/map/bulb_4.png';
import bulbGold from '../../assets/map/bulb_gold.png';
import busyRoad from '../../assets/map/busy_road.png';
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
  heading,
  stop_next: stopNext,
  stop_next_photo: stopNextPhoto,
  stop_upcoming: stopUpcoming,
  stop_upcoming_photo: stopUpcomingPhoto,
  stop_visited: stopVisited,
  stop_visited_photo: stopVisitedPhoto,
  trail_pin: trailPin,
};
