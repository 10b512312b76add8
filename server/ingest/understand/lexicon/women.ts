import { wordSet } from './word-set';

/** A report on a club's women's team often never says so. These given names show it. */
export const WOMENS_GIVEN_NAMES = wordSet(`
  abbie abby aggie aitana alessia alexandra alexia alice alisha alyssa alanna amalie amanda amber amy ana anna
  anneke annie aoba aoife ashleigh becky beth bethany bella brooke caitlin carrie carla caroline catarina catherine
  cathinka celin charlotte chiamaka chloe christine clara claudia courtney damaris danielle deanne denise daphne ebony
  eleanor elaurina leila lena lexi elisabeth elizabeth ella ellen ellie emily emma erin esme eva eveliina ewa fiona fran francesca freya
  frida fridolina gabby gemma geyse georgia grace guro hanna hannah harriet hayley heather helen hinata holly
  ingrid isabel isobel issy izzy jade janina jen jenna jennifer jess jessica jill jodie johanna julia julie karen
  katja kate katie kenza kiko kathrine keira kelly kerolin kerstin khadija khiara kirsty kyra laia laura lauren leah
  lena lia lily lina linda lindsey lisa lotte lucia lucy lydia maika manuela mapi maria marie mariona marta
  martha maisie manaka mary maya mayra megan melanie melissa melvine mia michelle millie missy molly naomi natalia
  natasha niamh nadia natalie nicole noelle nikita nina oriane olga olivia ona patri pernille phallon poppy rachel rebecca
  rehanne renee rosa rosie ruesha ruby safia saki sakina sally salma samantha sandy shannon sara sarah sarina selina selma shekiera
  signe sjoeke smilla sofia sofie sonia sophia sophie steph stephanie stina tara toko trinity vanessa
  veerle victoria vivianne wieke yui zara zoe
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
