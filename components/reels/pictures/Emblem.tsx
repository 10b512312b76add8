import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { SPACE } from '@/constants/metrics';
import { PICTURE } from '@/constants/reelPicture';
import { REELS } from '@/constants/strings/reels';
import type { Emblem as Drawing } from '@/contract/picture';
import type { ClubRef } from '@/contract/schemas/common';
import { ROOMY_SCALE, textSize, type PictureFit } from '@/lib/reels/fitPicture';
import { Arrow, MotifDrawing } from './drawings';
import { PictureText } from './PictureText';

/** As shares of the main shield. */
const LESSER_SHIELD = 0.72;
const MOTIF = 0.92;
const LOSER_OPACITY = 0.72;

interface Props<Kind extends Drawing['kind'] = Drawing['kind']> {
  emblem: Extract<Drawing, { kind: Kind }>;
  fit: PictureFit;
  ink: string;
}

interface NamedProps extends Omit<Props, 'emblem'> {
  name: string;
  children: ReactNode;
}

/** A shield with its name under it, or beside it where height is short. */
function Named({ name, fit: { scale }, ink, children }: NamedProps): ReactElement {
  return (
    <View style={scale < ROOMY_SCALE ? styles.beside : styles.under}>
      {children}
      <PictureText
        variant="strong"
        size={textSize(PICTURE.club * scale)}
        color={ink}
        numberOfLines={1}
        style={styles.shrinks}>
        {name}
      </PictureText>
    </View>
  );
}

function Route({ emblem: { from, to, arrow }, fit, ink }: Props<'route'>): ReactElement {
  const roomy = fit.scale >= ROOMY_SCALE;
  const shield = roomy ? fit.shield : PICTURE.shield * fit.scale;
  const side = (club: ClubRef): ReactElement => (
    <Named name={club.shortKo} fit={fit} ink={ink}>
      <ClubBadge club={club} size={shield} decorative />
    </Named>
  );
  return (
    <View style={[styles.route, roomy ? styles.floating : styles.tightRoute]}>
      {from ? side(from) : <MotifDrawing motif="player" size={shield} color={ink} />}
      <View style={[styles.centred, { height: shield }]}>
        <Arrow kind={arrow} size={PICTURE.arrow * fit.scale} color={ink} />
      </View>
      {side(to)}
    </View>
  );
}

/** The other clubs are drawn smaller, so that it reads as no move and no match. */
function Clubs({ emblem: { clubs, motif }, fit, ink }: Props<'clubs'>): ReactElement {
  const isFact = motif !== null && motif !== 'quote' && motif !== 'ball';
  const shield = isFact ? fit.shield : PICTURE.shield * fit.scale;
  const [main, ...others] = clubs;
  return (
    <View style={[styles.apart, isFact && styles.floating]}>
      {main ? (
        <Named name={main.shortKo} fit={fit} ink={ink}>
          <ClubBadge club={main} size={shield} decorative />
        </Named>
      ) : (
        <PictureText variant="strong" size={textSize(PICTURE.club * fit.scale)} color={ink}>
          {motif === 'ball' ? REELS.league : ''}
        </PictureText>
      )}
      <View style={styles.others}>
        {others.map((club) => (
          <ClubBadge key={club.id} club={club} size={shield * LESSER_SHIELD} />
        ))}
        {motif && <MotifDrawing motif={motif} size={shield * MOTIF} color={ink} />}
      </View>
    </View>
  );
}

function Score({ emblem: { sides }, fit: { scale }, ink }: Props<'score'>): ReactElement {
  const row = PICTURE.scoreRow * scale;
  return (
    <View style={styles.rows}>
      {sides.map(({ club, score, lost }, at) => (
        <View key={at} style={[styles.row, at > 0 && [styles.ruled, { borderColor: `${ink}40` }]]}>
          <ClubBadge club={club} size={row * LESSER_SHIELD} decorative />
          <PictureText
            variant={lost ? 'lead' : 'hero'}
            size={textSize(PICTURE.state * scale * (club.shortKo.length > 5 ? 0.85 : 1.2))}
            color={ink}
            numberOfLines={2}
            style={styles.fill}>
            {club.shortKo}
          </PictureText>
          <PictureText
            variant="figureHero"
            size={row}
            leading={1}
            color={ink}
            style={lost && styles.lost}>
            {String(score)}
          </PictureText>
        </View>
      ))}
    </View>
  );
}

function Ties({
  emblem: { ties },
  fit: { scale, emblemHeight },
  ink,
}: Props<'ties'>): ReactElement {
  const row = PICTURE.tieRow * scale;
  const text = { size: textSize(PICTURE.club * scale), color: ink, numberOfLines: 2 };
  return (
    <View style={styles.rows}>
      {ties.slice(0, Math.round(emblemHeight / row)).map(({ first, second }, at) => (
        <View
          key={at}
          style={[styles.row, styles.tie, at > 0 && [styles.ruled, { borderColor: `${ink}40` }]]}>
          <ClubBadge club={first} size={row * LESSER_SHIELD} decorative />
          <PictureText {...text} style={styles.fill}>
            {first.shortKo}
          </PictureText>
          <PictureText {...text} variant="figureHero">
            {REELS.versus}
          </PictureText>
          <PictureText {...text} style={[styles.fill, styles.right]}>
            {second.shortKo}
          </PictureText>
          <ClubBadge club={second} size={row * LESSER_SHIELD} decorative />
        </View>
      ))}
    </View>
  );
}

/** The drawing at the top of a picture. */
export function Emblem({ emblem, ...look }: Props): ReactElement {
  switch (emblem.kind) {
    case 'route':
      return <Route emblem={emblem} {...look} />;
    case 'clubs':
      return <Clubs emblem={emblem} {...look} />;
    case 'score':
      return <Score emblem={emblem} {...look} />;
    case 'ties':
      return <Ties emblem={emblem} {...look} />;
  }
}

const styles = StyleSheet.create({
  under: { flexShrink: 1, alignItems: 'center', gap: SPACE.xs },
  beside: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
  centred: { justifyContent: 'center' },
  route: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  floating: { marginVertical: 'auto' },
  tightRoute: { justifyContent: 'flex-start', gap: SPACE.sm },
  apart: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  others: { flexDirection: 'row' },
  rows: { flexGrow: 1, marginBottom: SPACE.xs },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tie: { gap: SPACE.sm },
  ruled: { borderTopWidth: 1 },
  fill: { flex: 1 },
  right: { textAlign: 'right' },
  lost: { opacity: LOSER_OPACITY },
});
