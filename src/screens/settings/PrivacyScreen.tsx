import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { layoutStyles, Row } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { AccountHero } from '@/screens/account/AccountHero';

const TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'phone-portrait',
    title: 'As a guest',
    text: 'Everything stays on this device. Evensides sends nothing to us until you sign in or create an account.',
  },
  {
    icon: 'cloud',
    title: 'With an account',
    text: 'We store your email address, plan, squads, players, fixtures, matches and fees with Google Firebase, so that you have them wherever you sign in. No other organiser can see them.',
  },
  {
    icon: 'eye-off',
    title: 'Ratings are private',
    text: 'No team sheet, picture, email or match link shows a rating or a team total.',
  },
  {
    icon: 'link',
    title: 'Match links',
    text: 'Anyone with a link can see that match’s time, pitch and line-ups until you turn it off. A reply stores the name typed, the answer and a random code that limits each device to one reply.',
  },
  {
    icon: 'mail',
    title: 'Emails',
    text: 'The addresses you send a team sheet to are kept with your squad for next time, and used for nothing else. Recipients can’t see each other.',
  },
  {
    icon: 'trash',
    title: 'Deleting',
    text: 'Delete your account in Settings at any time. You’re signed out at once, and everything in it is removed within 24 hours.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <AccountHero
        icon="shield-checkmark"
        title="Your football is your business"
        message="No adverts, no third-party analytics, and we never sell your data."
      />
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title}>
          <Row gap="md">
            <IconTile icon={icon} size={36} />
            <Text role="heading" variant="strong" style={layoutStyles.fill}>
              {title}
            </Text>
          </Row>
          <Text colour="textMuted">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
