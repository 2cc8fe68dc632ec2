import { buildRider } from '../../jest/communityBuilders';
import { applyFollow, applyRating } from './optimisticUpdates';

describe('applyRating', () => {
  test('makes the first rating the average', () => {
    const actual = applyRating({ averageRating: null, ratingCount: 0, myRating: null }, 4);

    expect(actual).toEqual({ averageRating: 4, ratingCount: 1, myRating: 4 });
  });

  test('adds a new rating to the others', () => {
    const actual = applyRating({ averageRating: 5, ratingCount: 3, myRating: null }, 1);

    expect(actual).toEqual({ averageRating: 4, ratingCount: 4, myRating: 1 });
  });

  test.each([1, 2, 3, 4, 5])('replaces an earlier rating of %i', earlierStars => {
    const rated = applyRating({ averageRating: 5, ratingCount: 3, myRating: null }, earlierStars);

    expect(applyRating(rated, 3)).toEqual({ averageRating: 4.5, ratingCount: 4, myRating: 3 });
  });
});

test.each([
  { wasFollowed: false, isFollowed: true, expected: 8 },
  { wasFollowed: true, isFollowed: false, expected: 6 },
  { wasFollowed: true, isFollowed: true, expected: 7 },
])(
  'applyFollow from $wasFollowed to $isFollowed turns 7 followers into $expected',
  ({ wasFollowed, isFollowed, expected }) => {
    const rider = buildRider({ followerCount: 7, isFollowed: wasFollowed });

    expect(applyFollow(rider, isFollowed).followerCount).toBe(expected);
  },
);
