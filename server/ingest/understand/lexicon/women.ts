import { wordSet } from './word-set';

/** A report on a club's women's team often never says so. These given names show it. */
export const WOMENS_GIVEN_NAMES = wordSet(`
  abbie abby aggie aitana alessia alexandra alexia alice alisha alyssa amanda amber amy ana anna
  anneke annie aoba aoife ashleigh becky beth bethany caitlin carla caroline catarina catherine
  cathinka celin charlotte chiamaka chloe christine clara claudia courtney danielle daphne ebony
  eleanor elena elisabeth elizabeth ella ellen ellie emily emma erin esme eva eveliina ewa fiona fran freya
  frida fridolina gabby gemma geyse georgia grace guro hanna hannah hayley heather helen hinata holly
  ingrid isabel isobel issy izzy jade janina jen jenna jennifer jess jessica jill johanna julia julie karen
  kate katie kathrine keira kelly kerolin kerstin khadija khiara kirsty kyra laia laura lauren leah
  lena lia lily lina linda lindsey lisa lotte lucia lucy lydia maika manuela mapi maria mariona marta
  martha mary maya mayra megan melanie melissa melvine mia michelle millie missy molly naomi natalia
  natasha niamh nicole nikita nina oriane olga olivia ona patri pernille phallon poppy rachel rebecca
  rehanne renee rosa ruby safia saki sakina sally salma sandy sara sarah sarina selina selma shekiera
  signe sjoeke smilla sofia sofie sonia sophia sophie steph stephanie stina tara toko trinity vanessa
  veerle victoria vivianne wieke yui zoe
`);

/** Players and managers whose given names men have too. */
export const WOMEN_IN_FOOTBALL: ReadonlySet<string> = new Set([
  'alex greenwood',
  'andree jeglertz',
  'bunny shaw',
  'dominique janssen',
  'jordan nobbs',
  'kim little',
  'marc skinner',
  'martin ho',
  'sam coffey',
  'sam kerr',
  'sydney lohmann',
  'taylor hinds',
  'toni duggan',
]);
