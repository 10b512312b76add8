import { wordSet } from './word-set';

/** A report on a club's women's team often never says so. These given names show it. */
export const WOMENS_GIVEN_NAMES = wordSet(`
  abbie abby aggie agnes aimee aitana alanna alessia alexandra alexia alice alisha alyssa amalie
  amanda amber amy ana anna anneke annie aoba aoife ashleigh becky bella beth bethany brooke caitlin
  camille carla caroline carrie catarina catherine cathinka celin charlotte chiamaka chiara chloe
  christine clara claudia courtney damaris danielle daphne deanne denise ebony elaurina eleanor
  elisabeth elizabeth ella ellen ellie emily emma erin esme eva eveliina ewa fiona fran francesca
  freya frida fridolina gabby gabriela gemma georgia geyse giulia grace guro hanna hannah harriet
  hayley heather helen hinata holly ines ingrid irene isabel isabella isabelle isobel issy izzy jade
  janina jen jenna jennifer jess jessica jill jodie johanna julia julie karen kate kathrine katie
  katja keira kelly kenza kerolin kerstin khadija khiara kiko kirsty klara kyra laia laura lauren
  lea leah leila lena lexi lia lily lina linda lindsey lisa lois lotte louise lucia lucy lydia maika
  maisie manaka manuela mapi maria marie mariona marta martha martina mary matilde maxine maya mayra
  megan melanie melissa melvine mia michelle millie missy molly nadia naomi natalia natalie natasha
  nathalie niamh nicole nikita nina noelle olga olivia ona oriane patri pernille phallon poppy
  rachel rebecca rehanne renee riko risa rosa rosie ruby ruesha safia saki sakina sally salma
  samantha sandy sara sarah sarina selina selma shannon shekiera signe silvia sjoeke smilla sofia
  sofie sonia sophia sophie steph stephanie stina tara toko trinity valentina vanessa veerle
  victoria vivianne wieke yui zara zoe
  ada agata alexa aline amaia anouk athenea aurora barbra cata chantelle clare cristina
  dagny delphine diana elena elise ellyse emilie esther fiamma giovana greta inma jacynta
  jaedyn jana jule juliette justine kadidiatou kailen kamilla kosovare lieke lineth lola lucie luana
  lynn madelen madison magdalena maja mallory maren mariam marisa mathilde mille miri moeka nadine
  narumi nerea nora oona paula paulina racheal ramona rikke sabrina sandra sanne selene shelina
  sherida svenja tabitha tessa thea tuva vicky viktoria wendie yuka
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
