# Annexes 1 and 2 of the order, model-transcribed from the Verkhovna Rada's portal (rada.gov.ua).
# Excellent, good, satisfactory, as printed: a long run's 3.40 is 3 min 40 s. The steps are uneven, so never compute them.
- id: university-m-16-25
  category: university
  sex: m
  ageBand: 16-25
  norms:
    strength: ['55', '50', '45']
    run100: ['14.0', '14.5', '15.0']
    run1000: ['3.40', '3.55', '4.10']
    shuttle: ['29.0', '30.0', '31.0']
- id: university-m-26-30
  category: university
  sex: m
  ageBand: 26-30
  norms:
    strength: ['50', '45', '40']
    run100: ['14.5', '15.0', '15.5']
    run1000: ['3.50', '4.05', '4.20']
    shuttle: ['30.0', '31.0', '32.0']
- id: university-f-16-25
  category: university
  sex: f
  ageBand: 16-25
  norms:
    strength: ['50', '45', '40']
    run100: ['14.2', '14.7', '15.2']
    run1000: ['3.50', '4.00', '4.15']
    shuttle: ['30.0', '31.0', '32.0']
- id: university-f-26-30
  category: university
  sex: f
  ageBand: 26-30
  norms:
    strength: ['45', '40', '35']
    run100: ['14.7', '15.2', '15.7']
    run1000: ['3.55', '4.10', '4.25']
    shuttle: ['31.0', '32.0', '33.0']
- id: service-m-18-25
  category: service
  sex: m
  ageBand: 18-25
  norms:
    strength: ['55', '50', '45']
    run100: ['14.0', '14.5', '15.0']
    run1000: ['3.40', '3.55', '4.10']
    shuttle: ['29.0', '30.0', '31.0']
- id: service-m-26-30
  category: service
  sex: m
  ageBand: 26-30
  norms:
    strength: ['50', '45', '40']
    run100: ['14.5', '15.0', '15.5']
    run1000: ['3.50', '4.05', '4.20']
    shuttle: ['30.0', '31.0', '32.0']
- id: service-m-31-35
  category: service
  sex: m
  ageBand: 31-35
  norms:
    strength: ['45', '40', '35']
    run100: ['15.0', '15.5', '16.0']
    run1000: ['4.00', '4.15', '4.30']
    shuttle: ['31.0', '32.0', '33.0']
- id: service-m-36-up
  category: service
  sex: m
  ageBand: 36+
  norms:
    strength: ['40', '35', '30']
    run100: ['15.5', '16.0', '16.5']
    run1000: ['4.10', '4.25', '4.40']
    shuttle: ['32.0', '33.0', '34.0']
- id: service-f-18-25
  category: service
  sex: f
  ageBand: 18-25
  norms:
    strength: ['50', '45', '40']
    run100: ['14.5', '15.0', '15.5']
    run1000: ['3.50', '4.00', '4.15']
    shuttle: ['30.0', '31.0', '32.0']
- id: service-f-26-30
  category: service
  sex: f
  ageBand: 26-30
  norms:
    strength: ['45', '40', '35']
    run100: ['15.0', '15.5', '16.0']
    run1000: ['4.00', '4.10', '4.25']
    shuttle: ['31.0', '32.0', '33.0']
- id: service-f-31-35
  category: service
  sex: f
  ageBand: 31-35
  norms:
    strength: ['40', '35', '30']
    run100: ['15.5', '16.0', '16.5']
    run1000: ['4.10', '4.20', '4.35']
    shuttle: ['32.0', '33.0', '34.0']
- id: service-f-36-up
  category: service
  sex: f
  ageBand: 36+
  norms:
    strength: ['35', '30', '25']
    run100: ['16.0', '16.5', '17.0']
    run1000: ['4.20', '4.30', '4.45']
    shuttle: ['33.0', '34.0', '35.0']
- id: special-any-18-25
  category: special
  sex: any
  ageBand: 18-25
  norms:
    pullups: ['14', '12', '10']
    strength: ['65', '60', '55']
    run100: ['13.2', '13.6', '14.0']
    run3000: ['12.00', '12.15', '12.30']
    shuttle: ['26.0', '27.0', '28.0']
- id: special-any-26-30
  category: special
  sex: any
  ageBand: 26-30
  norms:
    pullups: ['13', '11', '9']
    strength: ['60', '55', '50']
    run100: ['13.6', '14.0', '14.4']
    run3000: ['12.15', '12.30', '12.45']
    shuttle: ['27.0', '28.0', '29.0']
- id: special-any-31-35
  category: special
  sex: any
  ageBand: 31-35
  norms:
    pullups: ['12', '10', '8']
    strength: ['55', '50', '45']
    run100: ['14.0', '14.4', '14.8']
    run3000: ['12.30', '12.45', '13.00']
    shuttle: ['28.0', '29.0', '30.0']
- id: special-any-36-up
  category: special
  sex: any
  ageBand: 36+
  norms:
    pullups: ['11', '9', '7']
    strength: ['50', '45', '40']
    run100: ['14.4', '14.8', '15.2']
    run3000: ['12.45', '13.00', '13.15']
    shuttle: ['29.0', '30.0', '31.0']
