import { wordings } from './moods';

/** Where the general wording of a step would be wrong or stiff, by `kind lead step`. */
export const SPECIAL_STEPS = wordings`
  move buyer done: {deal} ‖ {act}
  move buyer done, set: {deal} 임박 ‖ {deal:을} 앞두고 있다
  move person done: {deal} ‖ {act}
  move person done, set: {deal} 임박 ‖ {deal:을} 앞두고 있다
  move person agreed: {deal} [{agreement} ]합의 ‖ [{across:와} ]{deal}에 [{agreed} ]합의
  move person agreed, not: {noun} 없어 ‖ {stem}하지 않았다
  move person agreed, notYet: {noun}는 아직 ‖ 아직 {stem}하지 않았다
  move person agreed, fact: {noun} ‖ 의 {deal:이} [{agreement} ]합의에 이르렀다
  move seller done: {deal} ‖ {act}
  move seller done, willing: {name} {loan} 의향 | {name} 매각 의향 ‖ {stem}할 의향이 있다
  move party done: {deal} ‖ {act}
  move party done, close: {deal} 성사 근접 ‖ {deal} 성사에 근접했다
  move party done, fact: {deal} 완료 ‖ {stem}했다
  move buyer shortlisted, fact: {person} 영입 후보로 검토 ‖ {person:을} 영입 후보에 올렸다
  move buyer bidRejected, fact: {name} 영입 제안 거절당해 ‖ {deal:을} 위해 [{fee} 규모의 ][{bid} ]제안을 했지만 거절당했다
  move buyer bidAccepted, fact: {name} 영입 제안 수락받아 ‖ {deal:을} 위해 낸 [{fee} 규모의 ]제안이 받아들여졌다
  move seller contact, fact: [{to:으로}부터 ]{name} 영입 타진 받아 ‖ [{to:으로}부터 ]{person} 영입 의사를 전달받았다
  move buyer medical, set: {name} 메디컬 예정 ‖ [{day} ]{person}의 메디컬을 진행할 예정이다
  move person valued, fact: 몸값 {fee} 평가 ‖ {fee}의 몸값으로 평가받고 있다
  move person notForSale, fact: 판매 불가 ‖ 판매 불가 선수로 분류됐다
  unclearDeal direct talks: {person:와} 협상 ‖ {person:와} 협상
  unclearDeal direct talks, fact: {person:와} 협상 ‖ {person:와} 협상을 진행하고 있다
  unclearDeal direct talks, not: {person:와} 협상 없어 ‖ {person:와} 협상하고 있지 않다
  unclearDeal direct talksHeld: {person:와} 논의 ‖ {person:와} 논의를 진행
  unclearDeal direct advancedTalks, fact: {person:와} 협상 진전 ‖ {person:와}의 협상에서 상당한 진전을 이뤘다
  unclearDeal direct contact, fact: {name} 측과 접촉 ‖ {person} 측과 접촉하고 있다
  unclearDeal direct agreed: {person:와} 계약 [{agreement} ]합의 ‖ {person:와} 계약에 [{agreed} ]합의
  unclearDeal direct agreed, not: {noun} 없어 ‖ {stem}하지 않았다
  unclearDeal direct agreed, notYet: {noun}는 아직 ‖ 아직 {stem}하지 않았다
  unclearDeal party target: {deal} 추진 ‖ {deal:을} 추진
  unclearDeal party target, fact: {noun} ‖ {stem}하고 있다
  unclearDeal party target, trying: {noun} ‖ {stem}하고 있다
  contract party bid: {name}에게 재계약 제안 ‖ {person}에게 재계약을 제안
  contract person refused: [{club} ]재계약 거절 ‖ [{club}의 ]재계약 제안을 거절
  stay person done: {deal} ‖ {act}
  stay person done, fact: {noun} ‖ {stem}한다
  appointment person bidReceived, set: {to} [{job}직 ]제안 받을 듯 ‖ {to} [{job}직 ]제안을 받을 예정이다
  appointment person bidReceived, fact: {to} [{job}직 ]제안 받아 ‖ {to} [{job}직 ]제안을 받았다
  stay party done: {deal} ‖ {act}
  stay party done, expected: {deal} 예상 ‖ {person}의 잔류를 예상하고 있다
  exit seller gone: {deal} ‖ {act}
  exit seller done: {deal} ‖ {act}
  exit seller done, fact: {noun} ‖ {stem}한다
  exit seller done, willNot: {name} 안 보낸다 ‖ {person:을} 보내지 않을 방침이다
  exit seller done, noPlan: {name} 보낼 계획 없어 ‖ {person:을} 보낼 계획이 없다
  exit seller done, unwilling: {name} 이적 원치 않아 ‖ {person:을} 보내기를 원하지 않는다
  exit seller done, willing: {name} 보낼 의향 ‖ {person:을} 보낼 의향이 있다
  exit person linked, fact: {from} 떠나나… 이적설 ‖ [{when} ]{from:을} 떠날 수 있다는 이적설에 휩싸였다
  exit person requested, fact: {from}에 이적 요청 ‖ {from}에 팀을 떠나겠다고 요청했다
  exit person gone, fact: {from} 떠났다 ‖ {from:을} 떠났다
  exit person done: {deal} ‖ {act}
  exit person done, fact: {from} 떠난다 ‖ [{when} ]{from:을} 떠난다
  exit person done, set: {from} 떠난다 ‖ [{when} ]{from:을} 떠날 예정이다
  exit person done, expected: {from} 떠날 전망 ‖ [{when} ]{from:을} 떠날 것으로 보인다
  exit person done, could: {from} 떠날 가능성 ‖ [{when} ]{from:을} 떠날 가능성이 있다
  exit person done, wanting: {from} 떠나길 원해 ‖ [{when} ]{from:을} 떠나기를 원하고 있다
  exit person done, close: {from:와} 결별 임박 ‖ {from:와}의 결별을 앞두고 있다
  exit person done, willing: {from} 떠날 의향 ‖ [{when} ]{from:을} 떠날 의향이 있다
  exit person done, considering: 이적 고려 ‖ [{when} ]{from:을} 떠나는 방안을 고려하고 있다
  exit person done, decided: {from} 떠나기로 ‖ [{when} ]{from:을} 떠나기로 했다
  exit person done, trying: 이적 추진 ‖ [{when} ]{from:을} 떠나려 하고 있다
  exit person done, planning: {from} 떠날 계획 ‖ [{when} ]{from:을} 떠날 계획이다
  exit person done, unlikely: {from} 떠날 가능성 낮아 ‖ [{when} ]{from:을} 떠날 가능성은 낮다
  exit person done, unwilling: {from} 떠날 생각 없어 ‖ [{when} ]{from:을} 떠나기를 원하지 않는다
  exit person done, willNot: {from} 안 떠난다 ‖ [{when} ]{from:을} 떠나지 않는다
  exit person done, noPlan: {from} 떠날 계획 없어 ‖ [{when} ]{from:을} 떠날 계획이 없다
  appointment buyer shortlisted, fact: {candidate} 후보로 검토 ‖ {person:을} [새 {job} ]후보에 올렸다
  appointment person shortlisted, fact: {to} [{job} ]후보 거론 ‖ {to} [{job} ]후보로 거론되고 있다
  appointment person shortlisted, not: {to} [{job} ]후보 제외 ‖ {to} [{job} ]후보에 올라 있지 않다
  appointment person leadingRace, fact: {to} [{job} ]유력 후보 ‖ {to}의 유력한 [{job} ]후보로 꼽히고 있다
  appointment buyer bid: {name}에게 [{job}직 ]제안 ‖ {person}에게 [{job}직을 ]제안
  confirmed, fact: {deal} 확정 ‖ {deal:을} 확정했다
`;
