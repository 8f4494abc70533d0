import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { Circle } from 'react-native-svg';
import { ResponseRing } from './ResponseRing';

test.each([
  { isMotionReduced: false, animationCount: 1 },
  { isMotionReduced: true, animationCount: 0 },
])(
  'with Reduce Motion $isMotionReduced, the ring fills in $animationCount animations',
  async ({ isMotionReduced, animationCount }) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
    const timingSpy = jest.spyOn(Animated, 'timing').mockClear();

    render(<ResponseRing counts={{ need_help: 1, safe: 1, got_it: 1, no_response: 1 }} />);

    await waitFor(() => expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(4));
    expect(timingSpy).toHaveBeenCalledTimes(animationCount);
  },
);
