import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import avocadoImage from 'fluentui-emoji/icons/flat/avocado.svg';
import bananaImage from 'fluentui-emoji/icons/flat/banana.svg';
import bellPepperImage from 'fluentui-emoji/icons/flat/bell-pepper.svg';
import blueberriesImage from 'fluentui-emoji/icons/flat/blueberries.svg';
import bouquetImage from 'fluentui-emoji/icons/flat/bouquet.svg';
import carrotImage from 'fluentui-emoji/icons/flat/carrot.svg';
import catImage from 'fluentui-emoji/icons/flat/cat.svg';
import cherriesImage from 'fluentui-emoji/icons/flat/cherries.svg';
import cucumberImage from 'fluentui-emoji/icons/flat/cucumber.svg';
import earOfCornImage from 'fluentui-emoji/icons/flat/ear-of-corn.svg';
import eggplantImage from 'fluentui-emoji/icons/flat/eggplant.svg';
import kiwiFruitImage from 'fluentui-emoji/icons/flat/kiwi-fruit.svg';
import leafyGreenImage from 'fluentui-emoji/icons/flat/leafy-green.svg';
import lemonImage from 'fluentui-emoji/icons/flat/lemon.svg';
import limeImage from 'fluentui-emoji/icons/flat/lime.svg';
import mangoImage from 'fluentui-emoji/icons/flat/mango.svg';
import oliveImage from 'fluentui-emoji/icons/flat/olive.svg';
import peaPodImage from 'fluentui-emoji/icons/flat/pea-pod.svg';
import pearImage from 'fluentui-emoji/icons/flat/pear.svg';
import pineappleImage from 'fluentui-emoji/icons/flat/pineapple.svg';
import rabbitImage from 'fluentui-emoji/icons/flat/rabbit.svg';
import roastedSweetPotatoImage from 'fluentui-emoji/icons/flat/roasted-sweet-potato.svg';
import seedlingImage from 'fluentui-emoji/icons/flat/seedling.svg';
import sheafOfRiceImage from 'fluentui-emoji/icons/flat/sheaf-of-rice.svg';
import strawberryImage from 'fluentui-emoji/icons/flat/strawberry.svg';
import teddyBearImage from 'fluentui-emoji/icons/flat/teddy-bear.svg';
import watermelonImage from 'fluentui-emoji/icons/flat/watermelon.svg';

interface SizeComparison {
  firstWeek: number;
  objectName: MessageDescriptor;
  image: number;
}

const SIZE_COMPARISONS: SizeComparison[] = [
  { firstWeek: 4, objectName: msg`a tiny seed`, image: seedlingImage },
  { firstWeek: 6, objectName: msg`a grain of rice`, image: sheafOfRiceImage },
  { firstWeek: 7, objectName: msg`a pea`, image: peaPodImage },
  { firstWeek: 8, objectName: msg`a blueberry`, image: blueberriesImage },
  { firstWeek: 9, objectName: msg`a cherry`, image: cherriesImage },
  { firstWeek: 10, objectName: msg`an olive`, image: oliveImage },
  { firstWeek: 11, objectName: msg`a strawberry`, image: strawberryImage },
  { firstWeek: 12, objectName: msg`a lime`, image: limeImage },
  { firstWeek: 13, objectName: msg`a kiwi`, image: kiwiFruitImage },
  { firstWeek: 14, objectName: msg`a lemon`, image: lemonImage },
  { firstWeek: 15, objectName: msg`a pear`, image: pearImage },
  { firstWeek: 16, objectName: msg`an avocado`, image: avocadoImage },
  { firstWeek: 17, objectName: msg`a bell pepper`, image: bellPepperImage },
  { firstWeek: 18, objectName: msg`a sweet potato`, image: roastedSweetPotatoImage },
  { firstWeek: 19, objectName: msg`a mango`, image: mangoImage },
  { firstWeek: 20, objectName: msg`a banana`, image: bananaImage },
  { firstWeek: 21, objectName: msg`a carrot`, image: carrotImage },
  { firstWeek: 22, objectName: msg`an eggplant`, image: eggplantImage },
  { firstWeek: 23, objectName: msg`a cucumber`, image: cucumberImage },
  { firstWeek: 24, objectName: msg`an ear of corn`, image: earOfCornImage },
  { firstWeek: 25, objectName: msg`a romaine lettuce`, image: leafyGreenImage },
  { firstWeek: 27, objectName: msg`a pineapple`, image: pineappleImage },
  { firstWeek: 30, objectName: msg`a teddy bear`, image: teddyBearImage },
  { firstWeek: 32, objectName: msg`a rabbit`, image: rabbitImage },
  { firstWeek: 34, objectName: msg`a bouquet`, image: bouquetImage },
  { firstWeek: 36, objectName: msg`a small cat`, image: catImage },
  { firstWeek: 38, objectName: msg`a watermelon`, image: watermelonImage },
];

/** Returns an everyday object of about the baby's length, or undefined before week 4. */
export function getSizeComparison(week: number): SizeComparison | undefined {
  return SIZE_COMPARISONS.findLast(({ firstWeek }) => firstWeek <= week);
}
